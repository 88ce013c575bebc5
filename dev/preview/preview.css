@tailwind base;
@tailwind components;
@tailwind utilities;

#root {
  max-width: 430px;
  margin: 0 auto;
}
